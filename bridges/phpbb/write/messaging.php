<?php

namespace rpgcommunity\bridge\write;

use rpgcommunity\bridge\board\member;
use rpgcommunity\bridge\board\permissions;
use rpgcommunity\bridge\board\text;
use rpgcommunity\bridge\protocol\action;
use rpgcommunity\bridge\protocol\refusal;
use rpgcommunity\bridge\read\messages;
use rpgcommunity\bridge\read\site;

/** `submit_pm` checks almost nothing, so the rules of the compose page are applied here. */
class messaging extends action
{
	const MAX_SUBJECT = 60;

	public function send(array $request): array
	{
		$sends = new sends($this->board);
		$id = $sends->recall($request) ?? $this->store($request, $sends);
		return ['messageId' => $id] + (new messages($this->board))->page(['ids' => [$id]]);
	}

	private function store(array $request, sends $sends): int
	{
		$member = new member($this->board, $request);
		$to = (int) $request['toAccountId'];
		refusal::unless((new site($this->board))->message_state() === 'on', 'closed');
		refusal::unless($member->has('u_sendpm'), 'forbidden');
		refusal::unless($this->accepts($to, $member), 'recipient');
		$member->refuse_flood();

		$earlier = $this->latest_between($member->id, $to);
		$subject = $earlier ? text::reply_subject($earlier['message_subject'], self::MAX_SUBJECT) : text::subject($request['subject'], self::MAX_SUBJECT);
		refusal::unless(utf8_clean_string($subject) !== '', 'subject_empty');
		$data = $this->parse($member, $request['body']) + [
			'from_user_id' => $member->id,
			'from_user_ip' => $member->user->ip,
			'from_username' => $member->user->data['username'],
			'address_list' => ['u' => [$to => 'to']],
			'reply_from_root_level' => (int) ($earlier['root_level'] ?? 0),
			'reply_from_msg_id' => (int) ($earlier['msg_id'] ?? 0),
			'icon_id' => 0,
			'enable_sig' => $this->config['allow_sig'] && $this->config['allow_sig_pm'] && $member->has('u_sig') && $member->user->optionget('attachsig'),
		];

		// `submit_pm` has no event inside its transaction, so the key is taken first.
		$sends->claim($request, 'message');
		$this->board->load('functions_privmsgs', 'submit_pm');
		$id = (int) submit_pm($earlier ? 'reply' : 'post', $subject, $data);
		$sends->complete($request, $id);
		return $id;
	}

	private function accepts(int $user_id, member $sender): bool
	{
		$user = $this->board->row('SELECT * FROM ' . USERS_TABLE . " WHERE user_id = $user_id AND user_type <> " . USER_IGNORE);
		$from_staff = $sender->permissions->acl_gets('a_', 'm_') || $sender->permissions->acl_getf_global('m_');
		$this->board->load('functions_user', 'phpbb_get_banned_user_ids');
		return $user
			&& !($user['user_type'] == USER_INACTIVE && $user['user_inactive_reason'] == INACTIVE_MANUAL)
			&& ($user['user_allow_pm'] || $from_staff)
			&& permissions::of($user)->acl_get('u_readpm')
			&& !phpbb_get_banned_user_ids([$user_id], false);
	}

	/** The newest message that the sender still holds and that only these two have seen. */
	private function latest_between(int $sender, int $recipient): ?array
	{
		return $this->board->row('SELECT m.msg_id, m.root_level, m.message_subject
			FROM ' . PRIVMSGS_TO_TABLE . ' t JOIN ' . PRIVMSGS_TABLE . " m ON m.msg_id = t.msg_id
			WHERE t.user_id = $sender AND t.pm_deleted = 0 AND m.bcc_address = ''
				AND ((m.author_id = $sender AND m.to_address = 'u_$recipient') OR (m.author_id = $recipient AND m.to_address = 'u_$sender'))
			ORDER BY m.msg_id DESC");
	}

	/** The app's messages are plain text, so brackets stay as typed. */
	private function parse(member $member, string $body): array
	{
		return text::parse($this->board, $body, [
			'bbcode' => false,
			'smilies' => $this->config['allow_smilies'] && $this->config['auth_smilies_pm'] && $member->has('u_pm_smilies') && $member->user->optionget('smilies'),
			'urls' => true,
			'img' => false,
			'flash' => false,
		]);
	}
}
