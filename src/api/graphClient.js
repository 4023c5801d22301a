import { create } from 'axios';
import inRange from 'lodash/inRange';
import tokenStore from '../device/tokenStore';
import SourceError from './SourceError';

export const GRAPH_VERSION = 'v25.0';

function kindOf(response) {
    const { code, error_subcode: subcode } = response?.data?.error ?? {};
    if (!response || response.status < 400) return 'unreachable';
    if ([102, 190].includes(code)) return 'expired';
    if (code === 10 || inRange(code, 200, 300)) return 'declined';
    if ([4, 17, 32, 341, 368, 613].includes(code)) return 'rateLimited';
    if (code === 100 && subcode === 33) return 'gone';
    return 'refused';
}

const graphClient = create({
    baseURL: `https://graph.facebook.com/${GRAPH_VERSION}`,
    timeout: 15_000,
    // The token can then go nowhere else, whatever address a response holds.
    allowAbsoluteUrls: false,
});

graphClient.interceptors.request.use(async (config) => {
    config.headers.Authorization = `Bearer ${await tokenStore.read()}`;
    return config;
});

graphClient.interceptors.response.use(
    // What is neither a list nor a record is from something in between, like a hotspot.
    ({ data }) =>
        Array.isArray(data?.data) || data?.id
            ? data
            : Promise.reject(new SourceError('unreachable')),
    ({ response }) => Promise.reject(new SourceError(kindOf(response))),
);

export default graphClient;
