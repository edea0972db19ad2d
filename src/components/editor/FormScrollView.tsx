import {
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const SCROLL_MARGIN_DP = 12;

const ScrollToViewContext = createContext<(view: View | null) => void>(() => undefined);

export function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  const scrollToView = useCallback(
    (view: View | null) => {
      if (!contentRef.current) return;
      view?.measureLayout(contentRef.current, (_left, top) => {
        const y = Math.max(0, top - SCROLL_MARGIN_DP);
        scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
    },
    [isMotionReduced],
  );

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} className="gap-7 px-5 pb-6">
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

export interface ScrollTargetHandle {
  /** Scrolls the enclosing `FormScrollView` to the target. react-hook-form requires this name. */
  focus: () => void;
}

interface ScrollTargetProps {
  ref: Ref<ScrollTargetHandle>;
  /** While set, the view is also scrolled to when the keyboard opens. */
  hasFocusedInput?: boolean;
  className?: string;
  children: ReactNode;
}

export function ScrollTarget({
  ref,
  hasFocusedInput = false,
  className,
  children,
}: ScrollTargetProps): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollToView(viewRef.current) }), [scrollToView]);

  useEffect(() => {
    if (!hasFocusedInput) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToView(viewRef.current),
    );
    return () => subscription.remove();
  }, [hasFocusedInput, scrollToView]);

  return (
    <View ref={viewRef} collapsable={false} className={className}>
      {children}
    </View>
  );
}
