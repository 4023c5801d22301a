import { once } from 'node:events';
import { createServer } from 'node:http';
import serveHandler from 'serve-handler';

// A server on a free loopback port.
export async function listen(handler) {
    const server = createServer(handler).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return {
        url: `http://127.0.0.1:${server.address().port}`,
        close() {
            server.closeAllConnections();
            server.close();
        },
    };
}

export function serveFolder(folder) {
    return listen((request, response) => serveHandler(request, response, { public: folder }));
}
