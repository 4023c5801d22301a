import axios from 'axios';
import { Asset } from 'expo-asset';

export default async function readBundledFile(module) {
    const { data } = await axios.get(Asset.fromModule(module).uri, { responseType: 'arraybuffer' });
    return new Uint8Array(data);
}
