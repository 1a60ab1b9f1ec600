import axios, { type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}
