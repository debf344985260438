import { Op } from 'sequelize';
import { getRestoreCutoff } from '../services/templateLifecycle';
import type { Job } from './jobQueue';
import { enqueueFileDeletion } from './mediaJobs';

export const purgeDeletedTemplatesJob: Job = {
  name: 'purge-deleted-templates',
  cron: '23 * * * *',
  async run(context) {
    const { sequelize, Template } = context.database;
    const deletedAt = { [Op.lte]: getRestoreCutoff(context) };
    const templates = await Template.findAll({
      attributes: ['id', 'ownerId'],
      where: { deletedAt },
    });
    for (const { id, ownerId } of templates) {
      await sequelize.transaction(async transaction => {
        // Repeating the condition spares a template that was restored after it was listed.
        if (await Template.destroy({ where: { id, deletedAt }, transaction })) {
          await enqueueFileDeletion(
            context,
            { ownerId, templateId: id },
            transaction,
          );
        }
      });
    }
  },
};
