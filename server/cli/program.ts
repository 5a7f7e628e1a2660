import { Command } from 'commander';
import { addOrderCommands } from './orders';
import { addSellerCommands } from './sellers';
import { addTicketCommands } from './tickets';
import { addWithdrawalCommands } from './withdrawals';

export function createProgram(): Command {
  const program = new Command('npm run platform --').description(
    "The marketplace's side of Midmak. Reads PUBLIC_URL and PLATFORM_API_KEY from the environment.",
  );
  addSellerCommands(program.command('sellers').description('invite sellers and list their stores'));
  addTicketCommands(program.command('tickets').description('list, read and answer support tickets'));
  addWithdrawalCommands(program.command('withdrawals').description('list and settle withdrawal requests'));
  addOrderCommands(program.command('orders').description('list, cancel and refund orders'));
  return program;
}
