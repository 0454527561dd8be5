import Screen from '../../../components/layout/Screen';

export default function SignatureScreen() {
  return <Screen title="SignatureScreen" />;
}
