declare module '*.css?inline' {
  const css: string;
  export default css;
}

declare module 'react-native-web' {
  export const StyleSheet: { getSheet(): { id: string; textContent: string } };
}
