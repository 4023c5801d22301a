// A download of its own, which Home does not wait for.
export default async function readLicences() {
    return (await import('../../assets/licences.json')).default;
}
