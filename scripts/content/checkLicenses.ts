import { listDependencyNames, type LicenseList } from '../assets/licenses';

/** Checks the direct dependencies. `npm run check:bundles` checks every bundled package. */
export function checkLicenses({ paragraphs = [], packages = [] }: Partial<LicenseList>): string[] {
  const licensedNames = packages
    .filter(
      ({ paragraphIndexes }) =>
        paragraphIndexes.length > 0 && paragraphIndexes.every((index) => paragraphs[index]),
    )
    .map(({ name }) => name);
  return listDependencyNames()
    .filter((name) => !licensedNames.includes(name))
    .map(
      (name) =>
        `licenses.json has no license text for "${name}"; run "npm run generate:assets -- licenses"`,
    );
}
