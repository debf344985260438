import Screen from '../components/Screen';

export default function SupportScreen() {
  return <Screen title="Support">{null}</Screen>;
}
