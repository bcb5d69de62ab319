import axios, { AxiosError, AxiosHeaders } from 'axios';

const readFormValue = async value =>
  typeof value === 'string'
    ? value
    : { name: value.name, bytes: new Uint8Array(await value.arrayBuffer()) };

/** Routes are synchronous, so each file is read beforehand, as `{name, bytes}`. */
const readFormData = async formData => {
  const fields = {};
  for (const [name, value] of formData) {
    fields[name] = await readFormValue(value);
  }
  return fields;
};

const createRequest = (baseUrl, config) => {
  const url = axios.getUri(config).replace(baseUrl, '');
  const { data } = config;
  return {
    method: config.method.toUpperCase(),
    url,
    path: url.split('?')[0],
    body: typeof data === 'string' ? JSON.parse(data) : data,
    headers: Object.fromEntries(
      [...config.headers].map(([name, value]) => [name.toLowerCase(), value]),
    ),
  };
};

/** Serialises as the server does, which omits a zero fraction from an instant. */
const serializeBody = (data = '') =>
  typeof data === 'string' || ArrayBuffer.isView(data)
    ? data
    : JSON.stringify(data).replace(/(T\d\d:\d\d:\d\d)\.000Z"/g, '$1Z"');

/** Creates an axios adapter that passes each request to sendRequest. */
export const createHttpAdapter = (baseUrl, sendRequest) => async config => {
  const request = createRequest(baseUrl, config);
  if (request.body instanceof FormData) {
    request.body = await readFormData(request.body);
  }
  const result = await sendRequest(request);
  if (!result) {
    throw new AxiosError(
      'Network Error',
      AxiosError.ERR_NETWORK,
      config,
      request,
    );
  }
  const response = {
    status: result.status,
    headers: AxiosHeaders.from(result.headers),
    data: serializeBody(result.data),
    config,
    request,
  };
  if (config.validateStatus && !config.validateStatus(response.status)) {
    throw new AxiosError(
      `Request failed with status code ${response.status}`,
      response.status < 500
        ? AxiosError.ERR_BAD_REQUEST
        : AxiosError.ERR_BAD_RESPONSE,
      config,
      request,
      response,
    );
  }
  return response;
};
