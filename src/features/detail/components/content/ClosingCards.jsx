import ClientCard from './ClientCard';
import SenderCard from './SenderCard';
import TextCard from './TextCard';

/** The terms and the parties, which end both the author's and the client's view. */
export default function ClosingCards({ proposal, sender }) {
  return (
    <>
      <TextCard proposal={proposal} field="terms" />
      <TextCard proposal={proposal} field="paymentDetails" />
      <TextCard proposal={proposal} field="notes" />
      <ClientCard proposal={proposal} />
      <SenderCard sender={sender} />
    </>
  );
}
