import {
  companyType,
  LIMITS,
  LOGO_MEGABYTES,
  may,
  MEGABYTE,
  refuse,
} from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import sharp from 'sharp';
import { actorIn } from '../../access/sessions';
import type { ServerContext } from '../../context';

/** Four times its size on the page. */
const [WIDTH, HEIGHT] = [600, 144];

function unreadable(): never {
  throw refuse.badFile('That is not a PNG or JPEG picture, or it is damaged.');
}

/** On white, without its margins, and small enough to go in every PDF. */
async function asLogo(bytes: Buffer): Promise<string> {
  if (bytes.length === 0) {
    unreadable();
  }
  const picture = sharp(bytes, {
    autoOrient: true,
    limitInputPixels: LIMITS.photoPixels,
  });
  const { format } = await picture.metadata().catch(unreadable);
  if (format !== 'png' && format !== 'jpeg') {
    unreadable();
  }
  const png = await picture
    .flatten({ background: 'white' })
    .resize(4 * WIDTH, 4 * WIDTH, { fit: 'inside', withoutEnlargement: true })
    .png({ compressionLevel: 1 })
    .toBuffer()
    .then(onWhite =>
      sharp(onWhite)
        .trim({ background: 'white' })
        .resize(WIDTH, HEIGHT, { fit: 'inside', withoutEnlargement: true })
        .png({ palette: true })
        .toBuffer(),
    )
    .catch(unreadable);
  return `data:image/png;base64,${png.toString('base64')}`;
}

export function logoRoutes(
  guarded: FastifyInstance,
  { ledger }: ServerContext,
) {
  guarded.post<{ Body: { image: string | null } }>(
    '/company/logo',
    {
      bodyLimit: (LOGO_MEGABYTES + 2) * MEGABYTE,
      schema: {
        body: Joi.object({
          image: Joi.string().base64().allow(null).required(),
        }),
      },
    },
    async request => {
      const actor = actorIn(request);
      if (!may(actor, 'edit', companyType)) {
        throw refuse.notAllowed('Only an admin can change the logo.');
      }
      const { image } = request.body;
      const logo = image
        ? await asLogo(Buffer.from(image, 'base64'))
        : undefined;
      await ledger.write(actor.companyId, async tx => {
        const company = await tx.get(companyType, actor.companyId);
        if (company) {
          tx.put(companyType, { ...company, logo });
        }
      });
      return { logo: logo ?? null };
    },
  );
}
