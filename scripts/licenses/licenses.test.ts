import { packages } from '../../assets/licenses.json';
import { dependencies } from '../../package.json';
import { readLicense } from './readLicense';

test('assets/licenses.json has the installed licence of every runtime dependency', () => {
    const names = Object.keys(dependencies).sort();

    const creditedPackages = packages.filter(({ name }) => names.includes(name));

    expect(creditedPackages).toEqual(names.map((name) => readLicense(`node_modules/${name}`)));
});
