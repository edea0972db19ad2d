export function ShopDetailScreen(): null {
  return null;
}
