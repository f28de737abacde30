import { Email } from '@clubmatch/contract/fields';
import { Command, InvalidArgumentError } from '@commander-js/extra-typings';
import { type } from 'arktype';
import { writeMail } from '../platform/mail/layout';
import { type SmtpError, transmit } from '../platform/mail/mailer';
import { type Settings, readSettings } from '../platform/settings';

function addressArgument(text: string): string {
  const address = Email(text);
  if (address instanceof type.errors)
    throw new InvalidArgumentError('Use an address such as you@example.org.');
  return address;
}

/** What to do about a failure, by nodemailer's code and the command that the server refused. */
function adviceOn(error: SmtpError, { smtpUrl = '', mailFrom }: Settings): string {
  const { code, command, responseCode = 0, message } = error;
  const server = new URL(smtpUrl).host;
  if (code === 'EDNS') return `The name ${server} was not found. Check the host in SMTP_URL.`;
  if (code === 'EAUTH' || responseCode === 530)
    return 'The mail server wants another login. Check the user and password in SMTP_URL, and write signs such as @ and : in them as %40 and %3A.';
  if (code === 'ETLS' || /certificate|ssl|tls/i.test(message))
    return `No secure connection could be made with ${server}. Port 465 takes smtps://, port 587 takes smtp://, and the host must be the one in the server's certificate.`;
  if (responseCode >= 400 && responseCode < 500)
    return 'The mail server refuses for now, perhaps because of a limit per hour. Try again later.';
  if (command === 'MAIL FROM')
    return `The mail server does not send for ${mailFrom}. Set MAIL_FROM to an address of this account.`;
  if (command === 'RCPT TO')
    return 'The mail server does not take mail for this address. Check the address, and that SMTP_URL has a user and password.';
  if (responseCode >= 500) return 'The mail server refused the message itself.';
  return `No mail server answers at ${server}. Check the host and port in SMTP_URL, and that a firewall or your hosting provider does not block that port.`;
}

export const checkMailCommand = new Command('mail')
  .description('send a test mail with the present settings, and explain a failure')
  .argument('<address>', 'where to send it', addressArgument)
  .action(async (address, _options, command) => {
    const settings = readSettings(process.env);
    if (!settings.smtpUrl)
      command.error(
        'SMTP_URL is not set, so Clubmatch sends no mail. Set it to an address such as smtps://user:password@smtp.example.org.',
      );
    const { mailFrom, publicUrl } = settings;
    const mail = writeMail({
      language: 'en',
      subject: 'Clubmatch can send mail',
      cards: [
        {
          title: 'Mail works',
          paragraphs: [
            'Members get mails like this one. Check that the button opens your Clubmatch.',
          ],
          button: { label: 'Open Clubmatch', url: publicUrl },
        },
      ],
    });
    await transmit(settings, address, mail).catch((error: SmtpError) =>
      command.error(`The mail was not sent: ${error.message}\n${adviceOn(error, settings)}`),
    );
    console.log(`The mail server took a mail from ${mailFrom} for ${address}.`);
    console.log(
      "If it does not arrive, look in spam, and check the SPF and DKIM records of the sender's domain.",
    );
    if (!process.env.PUBLIC_URL)
      console.log(`PUBLIC_URL is not set, so links in mail lead to ${publicUrl}.`);
  });
