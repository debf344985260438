import { lazy, memo, Suspense } from 'react';
import { View } from 'react-native';
import { importWithRetry } from '../utils/importWithRetry';
import type { AppIconProps } from './AppIconGlyph';

// The fill page shows server-rendered icons, so it does not wait for react-native-svg.
const AppIconGlyph = lazy(() =>
  importWithRetry(() => import('./AppIconGlyph')),
);

export default memo(function AppIcon({
  size = 24,
  ...glyphProps
}: AppIconProps) {
  return (
    <View style={{ width: size, height: size }}>
      <Suspense>
        <AppIconGlyph size={size} {...glyphProps} />
      </Suspense>
    </View>
  );
});
