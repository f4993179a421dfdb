import { Button, Section } from '@react-email/components';
import type { CSSProperties, ReactNode } from 'react';
import { colors, tints, type Tint } from './theme';

interface LineProps {
  quiet?: boolean;
  bold?: boolean;
  /** The space above it, in pixels. */
  gap?: number;
  style?: CSSProperties;
  children: ReactNode;
}

export function Line({
  quiet,
  bold,
  gap = 0,
  style,
  children,
}: LineProps): ReactNode {
  return (
    <p
      className={quiet ? 'quiet' : undefined}
      style={{
        margin: `${gap}px 0 0`,
        color: quiet ? colors.quiet : colors.ink,
        fontWeight: bold ? 700 : undefined,
        ...style,
      }}
    >
      {children}
    </p>
  );
}

/** Texts on lines of their own. */
export function Lines({ texts }: { texts: ReactNode[] }): ReactNode {
  return texts.flatMap((text, index) =>
    index === 0 ? [text] : [<br key={index} />, text],
  );
}

export function TintedBox({
  tint,
  gap = 16,
  children,
}: {
  tint: Tint;
  gap?: number;
  children: ReactNode;
}): ReactNode {
  const { fill, edge } = tints[tint];
  return (
    <Section
      className="tint"
      style={{
        marginTop: gap,
        background: fill,
        border: `1px solid ${edge}`,
        borderRadius: 12,
      }}
    >
      <div style={{ margin: '14px 16px' }}>{children}</div>
    </Section>
  );
}

export function buttonLook(main: boolean): {
  className: string;
  style: CSSProperties;
} {
  return {
    className: main ? 'main' : 'other',
    style: {
      display: 'block',
      boxSizing: 'border-box',
      width: '100%',
      padding: '14px 16px',
      border: `1px solid ${main ? colors.action : colors.outline}`,
      borderRadius: 8,
      background: main ? colors.action : 'none',
      color: main ? colors.card : colors.link,
      fontFamily: 'inherit',
      fontSize: 16,
      fontWeight: 600,
      textAlign: 'center',
      cursor: 'pointer',
    },
  };
}

export function LinkButton({
  href,
  main,
  children,
}: {
  href: string;
  main: boolean;
  children: string;
}): ReactNode {
  return (
    <Line gap={main ? 20 : 12}>
      <Button href={href} {...buttonLook(main)}>
        {children}
      </Button>
    </Line>
  );
}
