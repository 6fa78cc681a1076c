import { done, route } from '../api';

export const healthRoute = route({
  method: 'GET',
  path: '/health',
  summary: 'Whether the server is ready',
  access: 'public',
  topics: [],
  response: done,
});
