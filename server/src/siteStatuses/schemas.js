import { SCHEDULED_PATROL_STATUSES } from '@gatebook/domain/scheduledPatrols';
import { RECENT_PATROL_HOUR_COUNT, URGENT_ALERT_TYPES } from '@gatebook/domain/siteStatuses';
import { z } from 'zod';

const siteStatusSchema = z
  .object({
    id: z.guid().meta({ description: "The site's ID." }),
    name: z.string(),
    urgentAlert: z
      .object({ id: z.guid(), type: z.enum(URGENT_ALERT_TYPES) })
      .nullable()
      .meta({ description: 'The most urgent open alert of a type that sounds.' }),
    presentCount: z.int(),
    requiredCount: z.int().meta({ description: '0 while no staffing rule applies.' }),
    onSiteVisitCount: z.int(),
    recentPatrolStatuses: z.array(z.enum([...SCHEDULED_PATROL_STATUSES, 'overdue'])).meta({
      description:
        `The scheduled patrols of the last ${RECENT_PATROL_HOUR_COUNT} hours, earliest first. ` +
        '`overdue` replaces `due` after the grace, and `in_progress` after the deadline.',
    }),
    reviewItemCount: z.int(),
    criticalItemCount: z.int().meta({ description: 'Included in `reviewItemCount`.' }),
    lastContactAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'SiteStatus' });

export const siteStatusListSchema = z
  .object({ items: z.array(siteStatusSchema) })
  .meta({ id: 'SiteStatusList' });
