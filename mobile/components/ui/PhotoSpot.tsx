import type { Size } from '@flower/domain/media';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Spot } from '@/utils/ui/zoom';

const MARGIN = 4;

/** Lights a part of the photo that is drawn at `size` in the middle of its parent. */
export function PhotoSpot({ spot, size, turns }: { spot: Spot; size: Size; turns: number }): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View style={[size, { transform: [{ rotate: `${turns * 90}deg` }] }]}>
        <View
          testID="photo-spot"
          className="absolute rounded border-2 border-glow bg-glow/25"
          style={{
            left: spot.x * size.width - MARGIN,
            top: spot.y * size.height - MARGIN,
            width: spot.width * size.width + 2 * MARGIN,
            height: spot.height * size.height + 2 * MARGIN,
          }}
        />
      </View>
    </View>
  );
}
