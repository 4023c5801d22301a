import { useEffect, useState } from 'react';
import files from '../device/files';

export default function useFileUri(path) {
    const [linked, setLinked] = useState(null);

    useEffect(() => {
        if (!path) return;
        const linking = files.link(path).catch(() => null);
        linking.then(setLinked);
        return () => {
            linking.then((link) => link?.release());
        };
    }, [path]);

    return linked?.uri;
}
