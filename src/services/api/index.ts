// The generated calls and query options, on the one configured axios client.
import './client';

export * from './generated/@tanstack/react-query.gen';
export * from './generated/sdk.gen';
