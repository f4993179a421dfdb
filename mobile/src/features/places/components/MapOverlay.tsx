import type { MapData } from '@mendshift/contract/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Text } from 'react-native-svg';
import { Touchable } from '@/components/ui/Touchable';
import { fonts, radius, touchTarget, useTheme } from '@/theme';
import { placeLabels, type Label } from '../helpers/labels';
import { describeGroup, groupPins, type MapScene } from '../helpers/pins';
import { toPixel } from '../helpers/viewport';
import { HomeDot, homeDotSize } from './HomeDot';
import { PinBubble } from './PinBubble';

function TownName({ town, x, y, fontSize, isMajor }: Label): ReactNode {
  const { colors } = useTheme();
  const text = {
    x,
    y: y + fontSize / 3,
    fontSize,
    fontFamily: isMajor ? fonts.bold : fonts.medium,
    textAnchor: 'middle',
  } as const;
  return (
    <G>
      <Text
        {...text}
        fill={colors.map.land}
        stroke={colors.map.land}
        strokeWidth={3}
        strokeOpacity={0.7}
        strokeLinejoin="round"
      >
        {town.name}
      </Text>
      <Text {...text} fill={isMajor ? colors.text : colors.map.label}>
        {town.name}
      </Text>
    </G>
  );
}

const widestPin = 220;

/** What keeps its size at any zoom: town names, home and the pins. */
export function MapOverlay({
  data,
  view,
  pins,
  home,
  homeKind,
  selectedId,
  onSelect,
}: MapScene & { data?: MapData }): ReactNode {
  const { t } = useTranslation();
  const { width, height } = view;
  const groups = groupPins(pins, view).filter(
    ({ x, y }) => Math.min(x, y, width - x, height - y) > 0,
  );
  const homeAt = home && toPixel(view, home);
  const labels = placeLabels(data?.towns ?? [], view, groups, homeAt);

  return (
    <View style={[styles.overlay, { width, height }]}>
      <View aria-hidden style={styles.still}>
        <Svg width={width} height={height}>
          {labels.map((label) => (
            <TownName key={`${label.town.name}${label.town.lat}`} {...label} />
          ))}
        </Svg>
      </View>
      {homeAt && (
        <View
          style={[
            styles.still,
            {
              left: homeAt.x - homeDotSize / 2,
              top: homeAt.y - homeDotSize / 2,
            },
          ]}
        >
          <HomeDot homeKind={homeKind} />
        </View>
      )}
      {groups.map((group) => (
        <View
          key={group.first.id}
          style={[
            styles.pin,
            { left: group.x - widestPin / 2, bottom: height - group.y },
          ]}
        >
          {onSelect ? (
            <Touchable
              aria-label={describeGroup(group, t)}
              onPress={() => onSelect(group.ids)}
              style={styles.target}
            >
              <PinBubble group={group} selectedId={selectedId} />
            </Touchable>
          ) : (
            <PinBubble group={group} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    pointerEvents: 'box-none',
    userSelect: 'none',
  },
  still: { position: 'absolute', pointerEvents: 'none' },
  pin: {
    position: 'absolute',
    width: widestPin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  target: {
    minHeight: touchTarget,
    justifyContent: 'flex-end',
    borderRadius: radius.field,
  },
});
