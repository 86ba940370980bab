"""A mailer that needs no Redis or SMTP server."""

from farro.mail.mailer import MailMessage


class ConsoleMailer:
    def send_message(self, message: MailMessage) -> None:
        print(f"To: {message.recipient}\nSubject: {message.subject}\n\n{message.body}", flush=True)
