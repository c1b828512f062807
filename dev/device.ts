import { decode, encode } from '@msgpack/msgpack';

import type { SeedName } from './server/seeds';

/** A sandbox on the device server, with the Node adapters that work on it. */
export interface Device {
    rootUri: string;
    /** Calls a method of one of the server's ports. */
    callMethod<Result>(
        portName: string,
        methodName: string,
        parameters: unknown[],
    ): Promise<Result>;
}

const SERVER_URL = process.env.EXPO_PUBLIC_DEVICE_SERVER_URL ?? location.origin;

async function postMessage<Result>(url: string, message: unknown): Promise<Result> {
    const response = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/msgpack' },
        body: encode(message, { ignoreUndefined: true }) as Uint8Array<ArrayBuffer>,
    });
    if (!response.ok) {
        throw new Error(await response.text());
    }
    return decode(await response.arrayBuffer()) as Result;
}

/** The demo's device lasts. Any other scenario keeps its device only across a reload. */
function getDeviceId(scenarioName: string): string {
    const isDemo = scenarioName === 'demo';
    const storage = isDemo ? localStorage : sessionStorage;
    const [navigation] = performance.getEntriesByType(
        'navigation',
    ) as PerformanceNavigationTiming[];
    const storedId = isDemo || navigation.type === 'reload' ? storage.getItem(scenarioName) : null;
    const deviceId = storedId ?? `${isDemo ? 'demo' : 'session'}-${crypto.randomUUID()}`;
    storage.setItem(scenarioName, deviceId);
    return deviceId;
}

export async function connectDevice(scenarioName: string, seed: SeedName): Promise<Device> {
    const deviceUrl = `${SERVER_URL}/devices/${getDeviceId(scenarioName)}`;
    await postMessage(`${deviceUrl}/start`, { seed });
    return {
        rootUri: `${deviceUrl}/files/`,
        callMethod(portName, methodName, parameters) {
            // MessagePack has no undefined, and null would override a default parameter.
            const parameterCount =
                parameters.findLastIndex((parameter) => parameter !== undefined) + 1;
            return postMessage(`${deviceUrl}/call`, {
                portName,
                methodName,
                parameters: parameters.slice(0, parameterCount),
            });
        },
    };
}

/** Returns a port whose `methodNames` run on the server. They take and return plain data. */
export function createRemotePort<Port>(
    device: Device,
    portName: string,
    methodNames: (keyof Port & string)[],
): Port {
    const methods = methodNames.map((methodName) => [
        methodName,
        (...parameters: unknown[]) => device.callMethod(portName, methodName, parameters),
    ]);
    return Object.fromEntries(methods);
}
