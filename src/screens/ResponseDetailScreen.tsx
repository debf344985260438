import Screen from '../components/Screen';

export default function ResponseDetailScreen() {
  return <Screen title="ResponseDetail">{null}</Screen>;
}
