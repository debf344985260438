declare module '*?inline' {
  const content: string;
  export default content;
}

declare module 'react-native-web' {
  export const StyleSheet: { getSheet(): { id: string; textContent: string } };
}
