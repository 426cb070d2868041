<?php

namespace rpgcommunity\bridge\write;

use rpgcommunity\bridge\board\member;
use rpgcommunity\bridge\protocol\action;
use rpgcommunity\bridge\protocol\refusal;
use rpgcommunity\bridge\read\messages;

class mailbox extends action
{
	public function read(array $request): array
	{
		$member = $this->open($request, 'u_readpm');
		foreach ($this->held($member, $request['ids']) as $row)
		{
			update_unread_status($row['pm_unread'], (int) $row['msg_id'], $member->id, (int) $row['folder_id']);
		}
		return (new messages($this->board))->page(['ids' => $request['ids']]);
	}

	/** As on the website, deleting a message that its recipient has not yet collected recalls it. */
	public function delete(array $request): array
	{
		$member = $this->open($request, 'u_pm_delete');
		foreach ($this->held($member, $request['ids']) as $row)
		{
			delete_pm($member->id, (int) $row['msg_id'], (int) $row['folder_id']);
		}
		return (new messages($this->board))->page(['ids' => $request['ids']]);
	}

	/** New messages wait outside any folder until their recipient opens the mailbox, which also runs their rules. */
	private function open(array $request, string $permission): member
	{
		global $global_privmsgs_rules;

		$member = new member($this->board, $request);
		refusal::unless((bool) $this->config['allow_privmsg'], 'closed');
		refusal::unless($member->has('u_readpm') && $member->has($permission), 'forbidden');
		$this->board->load('functions_privmsgs', 'place_pm_into_folder');
		set_user_message_limit();
		place_pm_into_folder($global_privmsgs_rules, true);
		return $member;
	}

	private function held(member $member, array $ids): array
	{
		return $this->board->rows('SELECT msg_id, folder_id, pm_unread FROM ' . PRIVMSGS_TO_TABLE . "
			WHERE user_id = $member->id AND " . $this->board->among('msg_id', $ids));
	}
}
