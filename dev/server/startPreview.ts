import getPort, { portNumbers } from 'get-port';
import { spawn } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { startDeviceServer } from './deviceServer';

const DATA_DIRECTORY = path.resolve('dev/.devices');
const DEFAULT_PORT = 8081;

/** Keeps the demo devices, which hold what the developer has added. */
function deleteSessionDevices(): void {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    for (const name of readdirSync(DATA_DIRECTORY).filter((entry) => !entry.startsWith('demo-'))) {
        rmSync(path.join(DATA_DIRECTORY, name), { recursive: true });
    }
}

async function startPreview(): Promise<void> {
    deleteSessionDevices();
    const deviceServer = await startDeviceServer(DATA_DIRECTORY);
    const firstPort = Number(process.env.PORT ?? DEFAULT_PORT);
    const port = await getPort({ port: portNumbers(firstPort, firstPort + 100) });
    const expoArguments = ['start', 'dev', '--web', '--localhost', '--port', String(port)];
    const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
        stdio: 'inherit',
        env: {
            ...process.env,
            BROWSER: 'none',
            EXPO_NO_TELEMETRY: '1',
            EXPO_OFFLINE: '1',
            EXPO_NO_TYPESCRIPT_SETUP: '1',
            EXPO_PUBLIC_DEVICE_SERVER_URL: deviceServer.url,
        },
    });
    console.log(`Ridgebook preview: http://localhost:${port} (the first load builds the bundle)`);
    process.on('SIGTERM', () => expo.kill());
    expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

void startPreview();
