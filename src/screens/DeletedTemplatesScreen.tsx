import Screen from '../components/Screen';

export default function DeletedTemplatesScreen() {
  return <Screen title="DeletedTemplates">{null}</Screen>;
}
