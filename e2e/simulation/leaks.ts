/** The spec's read rule, written apart from the product's so that each checks the other. */
export function mayRead(user, complaint) {
  if (user.role === 'supervisor') return complaint.regionId === user.regionId;
  return complaint.assigneeId === user.id || complaint.createdBy === user.id;
}

/** The keys of the documents in a sync reply or socket message that the user should not have got. */
export function leaksIn(user, message): string[] {
  const documents = [message.documents ?? message.document ?? []].flat();
  return documents
    .filter(({ key, body }) => {
      if (key.startsWith('complaints/')) return !mayRead(user, body);
      return key.startsWith('heldWork/') && user.role === 'technician' && body.authorId !== user.id;
    })
    .map(({ key }) => key);
}

/** What is on a device's disk about complaints that its user may not read. */
export async function leaksOn({ user, hardware }, complaints): Promise<string[]> {
  const stored = await hardware.storage.getMany(await hardware.storage.getAllKeys());
  const forbidden = complaints.filter((complaint) => !mayRead(user, complaint));
  const isForbidden = (id) => forbidden.some((complaint) => complaint.id === id);

  const documents = Object.keys(stored).filter((key) => {
    const records = key.includes('/documents/') ? [JSON.parse(stored[key]).value.body].flat() : [];
    return records.some(
      (each) => each.authorId !== user.id && isForbidden(each.complaintId ?? each.id),
    );
  });
  const pictureIds = forbidden
    .flatMap((job) => [...job.evidence, ...job.signOffs])
    .map(({ id }) => id);
  const files = [...hardware.files.contents.keys()].filter((path) =>
    pictureIds.some((id) => path.includes(id)),
  );
  return [...documents, ...files];
}
