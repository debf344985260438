import { isUuid, normalizeText, type Plan } from '@inkfield/core';
import { databaseSettingsSchema, parseSettings, StartupError } from './config';
import { systemClock } from './context';
import { createDatabase, migrateDatabase, type Database } from './database';
import { createJobQueue } from './jobs/jobQueue';
import { sendSupportMailJob } from './jobs/supportJobs';
import { createLogger } from './logger';
import { runMain } from './processLifecycle';
import { setGrantedPlan } from './services/plans';
import { answerTicket } from './services/supportTickets';

const USAGE = `Usage: npm run admin -- <command>

  set-plan <email> premium|free   Grant Premium, or withdraw the grant
  list-tickets                    List open support tickets, oldest first
  answer-ticket <id> [reply]      Mark a ticket answered; a reply is shown in the app and mailed`;

/** Resolves to the text to print. */
type Command = (database: Database) => Promise<string>;

async function runSetPlan(
  database: Database,
  email: string,
  plan: Plan,
): Promise<string> {
  const account = await database.User.findOne({ where: { email } });
  if (!account) {
    throw new StartupError(`No account has email=${email}.`);
  }
  const user = await setGrantedPlan(
    { database, clock: systemClock },
    account.id,
    plan,
  );
  return user.planRenewsAt
    ? `${email} has no grant, but stays on the premium plan by store subscription until ${user.planRenewsAt.toISOString()}.`
    : `${email} is on the ${user.plan} plan.`;
}

/** Replaces control characters, so that a user's text cannot send escape sequences to the terminal. */
function quoteUserText(text: string): string {
  return text.replace(/[^\P{Cc}\n\t]/gu, '\uFFFD').replace(/^/gm, '  ');
}

async function runListTickets(database: Database): Promise<string> {
  const tickets = await database.SupportTicket.findAll({
    where: { status: 'open' },
    order: ['createdAt'],
  });
  const users = await database.User.findAll({
    where: { id: tickets.map(ticket => ticket.userId) },
  });
  const emailByUserId = new Map(users.map(user => [user.id, user.email]));
  const entries = tickets.map(
    ({ id, createdAt, userId, message }) =>
      `${id}  ${createdAt.toISOString()}  ${emailByUserId.get(userId)}\n${quoteUserText(message)}`,
  );
  return entries.join('\n\n') || 'No open tickets.';
}

async function runAnswerTicket(
  database: Database,
  id: string,
  reply: string,
): Promise<string> {
  const ticket = isUuid(id) && (await database.SupportTicket.findByPk(id));
  if (!ticket) {
    throw new StartupError(`No ticket has id=${id}.`);
  }
  const jobQueue = await createJobQueue(
    { database, logger: createLogger('error') },
    [sendSupportMailJob],
  );
  await answerTicket({ database, jobQueue }, ticket, reply);
  await jobQueue.stop();
  return `Ticket ${id} is answered.${reply && ' The server will mail the reply.'}`;
}

function parseCommand([name, target, ...values]: string[]): Command {
  const value = normalizeText(values.join(' '));
  const plan = value.toLowerCase();
  if (
    name === 'set-plan' &&
    target &&
    (plan === 'premium' || plan === 'free')
  ) {
    return database => runSetPlan(database, target.trim().toLowerCase(), plan);
  }
  if (name === 'list-tickets' && !target) {
    return runListTickets;
  }
  if (name === 'answer-ticket' && target) {
    return database => runAnswerTicket(database, target, value);
  }
  throw new StartupError(USAGE);
}

runMain(async () => {
  const runCommand = parseCommand(process.argv.slice(2));
  const { DATABASE_URL } = parseSettings(databaseSettingsSchema, process.env);
  const database = createDatabase(DATABASE_URL, 1);
  await migrateDatabase(database);
  console.log(await runCommand(database));
  await database.sequelize.close();
});
