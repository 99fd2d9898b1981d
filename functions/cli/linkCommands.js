import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { formatSwissTime } from '../exports/swissTime.js';
import { getFormSummary } from '../forms/formStore.js';
import { getInstanceSettings } from '../instance/instanceStore.js';
import { renderPosterPdf, renderQrCodePng } from '../publicLinks/poster.js';
import {
  assertPublicLinkActive,
  createPublicLink,
  getExistingPublicLink,
  listPublicLinks,
  revokePublicLink,
} from '../publicLinks/publicLinkStore.js';
import { formatTable } from './formatTable.js';

const OUTPUT_OPTION = ['-o, --output <directory>', 'directory for the poster and QR code', '.'];

/** Writes the poster and the QR code of `link`, and returns a description of them. */
async function writeLinkFiles(context, { token, url, formId }, outputDirectory) {
  const { name: instanceName, languages } = await getInstanceSettings(context);
  const { title: formTitle } = await getFormSummary(context, formId);
  const basePath = path.resolve(outputDirectory, `${formId}-${token.slice(0, 8)}`);
  const poster = await renderPosterPdf({ url, formTitle, instanceName, languages });

  await mkdir(outputDirectory, { recursive: true });
  await writeFile(`${basePath}.pdf`, poster);
  await writeFile(`${basePath}.png`, await renderQrCodePng(url));
  return [
    `Link:     ${url}`,
    `Token:    ${token}`,
    `Poster:   ${basePath}.pdf`,
    `QR code:  ${basePath}.png`,
  ].join('\n');
}

function buildTableRow({ token, formId, isRevoked, createdAt, label }) {
  return {
    TOKEN: token,
    FORM: formId,
    STATUS: isRevoked ? 'revoked' : 'active',
    CREATED: formatSwissTime(createdAt),
    LABEL: label,
  };
}

export function addLinkCommands(program, { getContext, print }) {
  const links = program.command('links').description('create and revoke links to public forms');

  links
    .command('create')
    .description('create a link, and write its A4 poster (PDF) and QR code (PNG)')
    .argument('<formId>', 'a form with "isPublic": true')
    .option('--label <text>', 'a note for "links list", such as where the poster hangs')
    .option(...OUTPUT_OPTION)
    .action(async (formId, { label, output }) => {
      const link = await createPublicLink(getContext(), { formId, label });
      print(await writeLinkFiles(getContext(), link, output));
    });

  links
    .command('poster')
    .description("write an existing link's poster and QR code again")
    .argument('<token>')
    .option(...OUTPUT_OPTION)
    .action(async (token, { output }) => {
      const link = await getExistingPublicLink(getContext(), token);
      await assertPublicLinkActive(getContext(), link);
      print(await writeLinkFiles(getContext(), link, output));
    });

  links
    .command('revoke')
    .description('refuse new responses through a link')
    .argument('<token>')
    .action(async token => {
      await revokePublicLink(getContext(), token);
      print(`Link ${token} is revoked.`);
    });

  links
    .command('list')
    .description('list all links')
    .action(async () => {
      print(formatTable((await listPublicLinks(getContext())).map(buildTableRow)));
    });
}
