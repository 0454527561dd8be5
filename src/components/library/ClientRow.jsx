import Avatar from '../layout/Avatar';
import ListRow from '../layout/ListRow';

export default function ClientRow({ client, ...rowProps }) {
  return (
    <ListRow
      leading={<Avatar name={client.clientName} />}
      title={client.clientName}
      subtitle={client.clientEmail ?? client.clientContact}
      {...rowProps}
    />
  );
}
