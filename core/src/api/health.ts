import { object } from 'yup';
import { endpoint } from './endpoint';
import { str } from './shapes';

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: "Answers 200, with the server's time, while the database can be reached",
  allow: 'anyone',
  response: object({ status: str, time: str }),
});
