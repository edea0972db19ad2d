export function PendingRemovalNotice(_props: { className?: string }): null {
  return null;
}
