import { type CSSProperties, type ReactNode, type RefObject, useEffect, useEffectEvent } from 'react';
import { classes } from '@/lib/classes';
import type { BoxProps, PlainTextProps } from './plain';

export const Box = ({ className, style, ...props }: BoxProps) => (
  <div className={classes('plain-box', className)} style={style as CSSProperties} {...props} />
);

export function PlainText({
  className,
  style,
  numberOfLines: lines = 0,
  children,
  ...props
}: PlainTextProps) {
  return (
    <span
      dir="auto"
      aria-hidden={props['aria-hidden']}
      className={classes('plain-text', lines === 1 && 'one-line', lines > 1 && 'few-lines', className)}
      style={(lines > 1 ? { ...style, WebkitLineClamp: lines } : style) as CSSProperties}
    >
      {children}
    </span>
  );
}

interface ListCellProps {
  ref: RefObject<HTMLDivElement>;
  style: CSSProperties;
  onLayout(event: { nativeEvent: { layout: DOMRectReadOnly } }): void;
  children: ReactNode;
}

/** A view's `onLayout` would measure every ancestor of every row, and the list needs only the row's size. */
export function ListCell({ ref, style, onLayout, children }: ListCellProps) {
  const report = useEffectEvent((layout: DOMRectReadOnly) => onLayout({ nativeEvent: { layout } }));
  useEffect(() => {
    const sizes = new ResizeObserver((changes) => changes.forEach(({ contentRect }) => report(contentRect)));
    sizes.observe(ref.current);
    return () => sizes.disconnect();
  }, [ref]);

  return (
    <div ref={ref} className="plain-box" style={style}>
      {children}
    </div>
  );
}
