import { StyleSheet } from 'react-native';
import AppImage, { type AppImageProps } from '../components/AppImage';

export default function ZoomableImage(props: Omit<AppImageProps, 'style'>) {
  return <AppImage {...props} style={styles.image} />;
}

const styles = StyleSheet.create({ image: { flex: 1 } });
