import { AxiosError } from 'axios';
import { http } from '../data/api';

/** Return one from a handler to refuse the call. Status 0 is no answer at all. */
export class Refusal {
  constructor(
    readonly status,
    readonly problem = { code: 'refused', message: 'Refused.' },
  ) {}
}

/**
 * Answers the app's calls from a table such as `{ 'GET /bookings': { items: [] } }`. A value may be a function of
 * the request. Anything else is a 404. Returns the requests as they arrive.
 */
export function fakeServer(answers) {
  const requests = [];
  http.defaults.adapter = async (config) => {
    const call = `${config.method.toUpperCase()} ${config.url}`;
    const request = {
      call,
      query: config.params,
      body: config.data && JSON.parse(config.data),
      headers: config.headers,
    };
    requests.push(request);
    const answer = answers[call] ?? new Refusal(404, { code: 'not_found', message: `No answer for ${call}` });
    const data = typeof answer === 'function' ? await answer(request) : answer;
    if (!(data instanceof Refusal)) return { status: 200, data, headers: {}, config };
    const response = data.status
      ? { status: data.status, data: data.problem, headers: {}, config }
      : undefined;
    throw new AxiosError('Refused', undefined, config, undefined, response);
  };
  return requests;
}
