import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** A trailing element that would leave the text less than this wraps below it. */
const MIN_TEXT_WIDTH = 112;

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
}: ListRowProps) {
  const content = (
    <View style={styles.row}>
      {icon ? <IconBadge icon={icon} tone={tone} /> : leading}
      <Row fill style={styles.content}>
        <View style={styles.text}>
          <AppText variant="bodyBold" color={titleColor}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="caption" color="secondary">
            {value}
          </AppText>
        ) : null}
        {trailing}
      </Row>
      {hasChevron && <Icon name="chevron-right" color="secondary" />}
    </View>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()}>{content}</Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },

  content: { flexWrap: 'wrap', rowGap: spacing.xs },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
});
