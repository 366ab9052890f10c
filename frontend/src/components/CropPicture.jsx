import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { shapesOf } from '../constants/cropPictures/index.js';

/** Decorative: the crop's name always stands beside it. An unknown crop is drawn as a sprout. */
export const CropPicture = memo(function CropPicture({ crop, size = 40 }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        {shapesOf(crop).map((shape, index) => (
          <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...shape} />
        ))}
      </Svg>
    </View>
  );
});
