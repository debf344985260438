import Screen from '../components/Screen';

export default function SharedFillScreen() {
  return <Screen title="SharedFill">{null}</Screen>;
}
