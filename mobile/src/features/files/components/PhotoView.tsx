import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  Platform,
  ScrollView,
  View,
  type ImageURISource,
} from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { makeStyles, radius, space } from '@/theme';

interface PhotoViewProps {
  source: ImageURISource;
  name: string;
  onError: () => void;
}

const enlargement = 2.5;

/** A photo that can be turned upright and enlarged, since a license's print is small. */
export function PhotoView({
  source,
  name,
  onError,
}: PhotoViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [quarterTurns, setQuarterTurns] = useState(0);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const scale = isEnlarged ? enlargement : 1;
  const [width, height] = [room.width * scale, room.height * scale];
  const beforeTurning =
    quarterTurns % 2 ? { width: height, height: width } : { width, height };

  function showMiddle(): void {
    down.current?.scrollTo({ y: (height - room.height) / 2, animated: false });
    across.current?.scrollTo({ x: (width - room.width) / 2, animated: false });
  }

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <ScrollView
        ref={down}
        nestedScrollEnabled
        scrollEnabled={isEnlarged}
        tabIndex={isEnlarged ? 0 : undefined}
      >
        <ScrollView
          ref={across}
          onContentSizeChange={showMiddle}
          horizontal
          scrollEnabled={isEnlarged}
          tabIndex={isEnlarged ? 0 : undefined}
        >
          <View style={[styles.middle, { width, height }]}>
            <Image
              accessible
              aria-label={name}
              // Android sends a source's headers, and so the token, only from a list.
              source={Platform.OS === 'android' ? [source] : source}
              resizeMode="contain"
              onError={onError}
              style={[
                beforeTurning,
                { transform: [{ rotate: `${quarterTurns * 90}deg` }] },
              ]}
            />
          </View>
        </ScrollView>
      </ScrollView>
      <View style={styles.tools}>
        <IconButton
          icon="rotate-cw"
          label={t('files.rotate')}
          onPress={() => setQuarterTurns(quarterTurns + 1)}
        />
        <IconButton
          icon={isEnlarged ? 'zoom-out' : 'zoom-in'}
          label={t(isEnlarged ? 'files.zoomOut' : 'files.zoomIn')}
          onPress={() => setIsEnlarged(!isEnlarged)}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  fill: { flex: 1 },
  middle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  tools: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
