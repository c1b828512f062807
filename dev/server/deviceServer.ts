import { decode, encode } from '@msgpack/msgpack';
import cors from 'cors';
import express, { type NextFunction, type Request, type Response } from 'express';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { createDeviceRegistry, type ServerDevice } from './devices';
import type { SeedName } from './seeds';

interface MethodCall {
    portName: string;
    methodName: string;
    parameters: unknown[];
}

export interface DeviceServer {
    url: string;
    close(): void;
}

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

function sendMessage(response: Response, message: unknown): void {
    response.type('application/msgpack').end(encode(message ?? null, { ignoreUndefined: true }));
}

/** Runs the Node adapters for the preview, on loopback. It also serves `staticDirectory`. */
export async function startDeviceServer(
    dataDirectory: string,
    staticDirectory?: string,
): Promise<DeviceServer> {
    const registry = createDeviceRegistry(dataDirectory);
    const app = express();
    const server = app.listen(0, '127.0.0.1');
    await once(server, 'listening');
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

    const getDevice = (deviceId: string): ServerDevice =>
        registry.getDevice(deviceId, `${url}/devices/${deviceId}/files/`);
    const resolveFilePath = (request: Request<{ deviceId: string }>): string =>
        getDevice(request.params.deviceId).sandbox.resolvePath(url + request.path);
    const readMessage = express.raw({ type: 'application/msgpack', limit: '256mb' });

    app.use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, maxAge: 7200 }));
    app.param('deviceId', (_request, _response, next, deviceId: string) => {
        next(/^[\w-]+$/.test(deviceId) ? undefined : new Error(`deviceId ${deviceId} is invalid`));
    });
    app.post('/devices/:deviceId/start', readMessage, async (request, response) => {
        const { seed } = decode(request.body) as { seed: SeedName };
        sendMessage(response, await registry.startDevice(request.params.deviceId, seed));
    });
    app.post('/devices/:deviceId/call', readMessage, async (request, response) => {
        const { portName, methodName, parameters } = decode(request.body) as MethodCall;
        const port = getDevice(request.params.deviceId).ports[portName] as Record<
            string,
            (...parameters: unknown[]) => Promise<unknown>
        >;
        sendMessage(response, await port[methodName](...parameters));
    });
    app.get('/devices/:deviceId/files/*path', (request, response) => {
        response.sendFile(resolveFilePath(request), { dotfiles: 'allow' });
    });
    app.put('/devices/:deviceId/files/*path', async (request, response) => {
        const filePath = resolveFilePath(request);
        mkdirSync(path.dirname(filePath), { recursive: true });
        await pipeline(request, createWriteStream(filePath));
        response.end();
    });
    if (staticDirectory) {
        app.use(express.static(staticDirectory, { dotfiles: 'allow' }));
    }
    app.use((error: Error, _request: Request, response: Response, _next: NextFunction) => {
        response.status(500).type('text/plain').send(error.message);
    });

    return {
        url,
        close() {
            server.close();
            server.closeAllConnections();
        },
    };
}
