import { ConnectionForm } from './ConnectionForm';
import { PendingRequest } from './PendingRequest';
import { useConnectionRequest } from '../../hooks/useConnectionRequest';

export function ConnectStoreScreen() {
  const { request, sendRequest } = useConnectionRequest();
  return request?.status === 'pending' ? (
    <PendingRequest request={request} />
  ) : (
    <ConnectionForm rejectedRequest={request} onSubmit={sendRequest} />
  );
}
