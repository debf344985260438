import Screen from '../components/Screen';

export default function FillScreen() {
  return <Screen title="Fill">{null}</Screen>;
}
