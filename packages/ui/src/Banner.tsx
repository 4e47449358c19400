import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Hint } from './Text';
import { radius, spacing, tints, type Tone } from './tokens';

interface Props {
  icon: IconName;
  text: string;
  tone?: Tone;
}

/** An icon and a quiet line of text. */
export function Note({ icon, text, tone = 'muted' }: Props) {
  return (
    <Row>
      <Icon name={icon} color={tone} size={18} />
      <Hint color={tone} fill>
        {text}
      </Hint>
    </Row>
  );
}

export function Banner({
  tone = 'warning',
  children,
  ...note
}: Props & { children?: ReactNode }) {
  return (
    <Column
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tints[tone] }]}
    >
      <Note tone={tone} {...note} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card, padding: spacing.md },
});
