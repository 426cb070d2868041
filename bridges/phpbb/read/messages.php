<?php

namespace rpgcommunity\bridge\read;

use rpgcommunity\bridge\board\text;
use rpgcommunity\bridge\protocol\action;

class messages extends action
{
	public function page(array $request): array
	{
		$selection = new selection($this->board, $request, PRIVMSGS_TABLE, 'msg_id', 'message_text');
		$attachments = fields::attachments($this->board, $selection->ids, true);
		$mailboxes = $this->board->grouped('msg_id', 'SELECT msg_id, user_id, pm_unread FROM ' . PRIVMSGS_TO_TABLE . '
			WHERE pm_deleted = 0 AND ' . $this->board->among('msg_id', $selection->ids) . ' ORDER BY user_id');
		$sql = 'SELECT m.*, u.username FROM ' . PRIVMSGS_TABLE . ' m LEFT JOIN ' . USERS_TABLE . ' u ON u.user_id = m.author_id
			WHERE ' . $this->board->among('m.msg_id', array_keys($mailboxes)) . ' ORDER BY m.msg_id DESC';

		$messages = array_map(function (array $message) use ($attachments, $mailboxes) {
			$to = self::recipients($message['to_address']);
			$blind = self::recipients($message['bcc_address']);
			$accounts = array_merge($to['u'], $blind['u']);
			return [
				'id' => (int) $message['msg_id'],
				'author' => fields::author($message['author_id'], $message['username'], ''),
				'subject' => text::plain($message['message_subject']),
				'text' => text::export($message['message_text'], $message),
				'attachments' => $attachments[$message['msg_id']] ?? [],
				'createdAt' => (int) $message['message_time'],
				'editedAt' => (int) $message['message_edit_time'] ?: null,
				'soleRecipientId' => count($accounts) === 1 && !$to['g'] && !$blind['g'] ? $accounts[0] : null,
				'to' => ['accountIds' => $to['u'], 'groupIds' => $to['g']],
				'mailboxes' => self::one_each($mailboxes[$message['msg_id']]),
			];
		}, $this->board->rows($sql));
		return ['messages' => $messages, 'next' => $selection->next];
	}

	public function mailbox(array $request): array
	{
		$sql = 'SELECT DISTINCT msg_id FROM ' . PRIVMSGS_TO_TABLE . ' WHERE pm_deleted = 0 AND pm_unread = 1 AND user_id = ' . (int) $request['accountId'];
		return ['unreadIds' => $this->board->numbers($sql)];
	}

	/** An address reads `u_2:g_5`. */
	private static function recipients(string $address): array
	{
		$ids = ['u' => [], 'g' => []];
		foreach (array_filter(explode(':', $address)) as $recipient)
		{
			$ids[$recipient[0]][] = substr($recipient, 2);
		}
		return $ids;
	}

	/** A sender who is among the recipients has two rows. */
	private static function one_each(array $rows): array
	{
		$mailboxes = [];
		foreach ($rows as $row)
		{
			$unread = $row['pm_unread'] || !empty($mailboxes[$row['user_id']]['unread']);
			$mailboxes[$row['user_id']] = ['accountId' => (string) $row['user_id'], 'unread' => $unread];
		}
		return array_values($mailboxes);
	}
}
