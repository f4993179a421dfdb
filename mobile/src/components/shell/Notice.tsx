import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Link, type Action } from '@/components/ui/Link';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles, radius, space, type Tone } from '@/theme';

export interface NoticeContent {
  icon: IconName;
  tone: Tone;
  title: string;
  body?: string;
  action?: Action;
  onPress?: () => void;
}

/** A toast, or the banner of a notification. */
export function Notice({
  icon,
  tone,
  title,
  body,
  action,
  onPress,
  onClose,
}: NoticeContent & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const closing = (then: () => void) => (): void => {
    onClose();
    then();
  };
  const content = (
    <>
      <Avatar icon={icon} tone={tone} size={body ? 'regular' : 'small'} />
      <Stack gap="none" grow>
        <Text weight={body ? 'bold' : 'medium'}>{title}</Text>
        {body ? (
          <Text color="quiet" numberOfLines={2}>
            {body}
          </Text>
        ) : null}
      </Stack>
    </>
  );

  return (
    <View role="alert" style={styles.notice}>
      {onPress ? (
        <Touchable onPress={closing(onPress)} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && (
        <Link label={action.label} onPress={closing(action.onPress)} />
      )}
      <IconButton
        icon="x"
        size="small"
        color="quiet"
        label={t('common.dismiss')}
        onPress={onClose}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.sm,
    borderRadius: radius.segment,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: space.xs,
    borderRadius: radius.segment,
  },
}));
