import { messageLength } from '@mendshift/contract/chat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { makeStyles, space, typeScale, useIsWide, useTheme } from '@/theme';
import { draftChanged } from '../outboxSlice';

interface ComposerProps {
  threadId: string;
  onSend: (body: string) => void;
}

const isWeb = Platform.OS === 'web';

export function Composer({ threadId, onSend }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isWide = useIsWide();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(({ outbox }) => outbox.drafts[threadId] ?? '');
  // A phone's field grows with its text; a browser's has to be told.
  const [textHeight, setTextHeight] = useState(0);

  const body = draft.trim();
  const isTooLong = body.length > messageLength;
  const canSend = body !== '' && !isTooLong;

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing }: Partial<KeyboardEvent> =
      event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    if (canSend) onSend(body);
  }

  return (
    <>
      <Row align="flex-end">
        <TextInput
          multiline
          numberOfLines={isWeb ? 1 : undefined}
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.placeholder}
          value={draft}
          onChangeText={(text) => dispatch(draftChanged({ threadId, text }))}
          onKeyPress={isWeb && isWide ? sendOnEnter : undefined}
          onContentSizeChange={(event) =>
            setTextHeight(event.nativeEvent.contentSize.height)
          }
          style={[
            styles.input,
            isWeb && draft !== '' && { height: textHeight + 2 },
          ]}
        />
        <IconButton
          variant="filled"
          icon="send"
          label={t('chat.send')}
          disabled={!canSend}
          onPress={() => onSend(body)}
        />
      </Row>
      {isTooLong && (
        <Text role="alert" variant="caption" color="danger">
          {t('chat.tooLong', { length: body.length, max: messageLength })}
        </Text>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    ...typeScale.large,
    flex: 1,
    minHeight: 48,
    maxHeight: 136,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: space.xl,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    outlineColor: colors.action,
    color: colors.text,
  },
}));
