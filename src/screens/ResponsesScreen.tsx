import Screen from '../components/Screen';

export default function ResponsesScreen() {
  return <Screen title="Responses">{null}</Screen>;
}
