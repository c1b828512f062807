import { runJsonTool } from './runTool';

const FORBIDDEN_LINES = [
    "import { fetch as request } from 'expo/fetch';",
    "import { uploadAsync as send } from 'expo-file-system/legacy';",
    "import { seedDemoJournal } from '../../dev/demo/seedDemoJournal';",
    "import { addHike } from '../../test/support/builders';",
    'fetch(address);',
    'globalThis.fetch(address);',
    "globalThis['fetch'](address);",
    'new XMLHttpRequest();',
    'new WebSocket(address);',
    'new EventSource(address);',
    'navigator.sendBeacon(address);',
    'File.downloadFileAsync(address, directory);',
    'file.upload(address);',
    'new DownloadTask(address, directory);',
    'asset.downloadAsync();',
    'Location.reverseGeocodeAsync(coordinate);',
    "showImage({ uri: 'https://tiles.example/1.png' });",
    'console.log(hike.notes);',
];

let messages;
beforeAll(() => {
    [{ messages }] = runJsonTool(
        'eslint',
        ['--stdin', '--stdin-filename', 'src/native/example.ts', '--format', 'json'],
        { input: FORBIDDEN_LINES.join('\n') },
    );
});

test.each(FORBIDDEN_LINES)('ESLint refuses this in src/: %s', (line) => {
    const ruleIds = messages
        .filter((message) => message.line === FORBIDDEN_LINES.indexOf(line) + 1)
        .map((message) => message.ruleId);

    expect(ruleIds).toContainEqual(expect.stringMatching(/no-restricted-|no-console/));
});
