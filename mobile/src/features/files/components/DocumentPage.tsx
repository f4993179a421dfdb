import type { FileRef } from '@mendshift/contract/files';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { makeStyles, radius } from '@/theme';
import { isPdf } from '../helpers/download';
import { useFileSource } from '../useFileSource';
import { PdfFrame } from './PdfFrame';
import { PhotoView } from './PhotoView';

/** A file's content, while it loads, once it has, or if it can't. */
export function DocumentPage({
  file,
  onRetry,
}: {
  file: FileRef;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = useFileSource(file);
  const [isBroken, setIsBroken] = useState(false);
  // react-native-web loads an image again whenever a handler changes.
  const markBroken = useCallback(() => setIsBroken(true), []);

  if (isBroken || source === null)
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        message={t('files.notShown')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  return (
    <View style={[styles.page, isPdf(file) && styles.tall]}>
      {!source && <Spinner />}
      {source &&
        (isPdf(file) && PdfFrame ? (
          <PdfFrame uri={source.uri} title={file.name} />
        ) : (
          <PhotoView source={source} name={file.name} onError={markBroken} />
        ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: {
    height: 340,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.track,
  },
  tall: { height: 480 },
}));
