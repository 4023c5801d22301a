export default async function readLicences() {
    return require('../../assets/licences.json');
}
