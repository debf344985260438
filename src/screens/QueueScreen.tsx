import Screen from '../components/Screen';

export default function QueueScreen() {
  return <Screen title="Queue">{null}</Screen>;
}
