<?php

namespace rpgcommunity\bridge\board;

/**
 * A member's permissions, worked out afresh by phpBB's rules. The stored `user_permissions` is neither read nor
 * written, because an administrator's "test permissions" overwrites it with someone else's.
 */
class permissions extends \phpbb\auth\auth
{
	public static function of(array $user): self
	{
		$permissions = new self();
		$user['user_permissions'] = '';
		$permissions->acl($user);
		return $permissions;
	}

	public function acl_cache(&$userdata)
	{
		$held = $this->acl_raw_data_single_user($userdata['user_id']);
		foreach ($this->acl_options['global'] as $option => $position)
		{
			if ($userdata['user_type'] == USER_FOUNDER && strpos($option, 'a_') === 0)
			{
				$held[0][$this->acl_options['id'][$option]] = ACL_YES;
			}
		}
		$userdata['user_permissions'] = $this->build_bitstring($held);
	}

	/** What the member may do in a forum, in the protocol's words. Reads and writes both ask here. */
	public function in_forum(array $forum): array
	{
		$has = function (string ...$options) use ($forum): bool {
			return (bool) $this->acl_gets($options, (int) $forum['forum_id']);
		};
		$reads = $has('f_read');
		$holds_posts = $reads && $forum['forum_type'] == FORUM_POST;
		$unlocked = $forum['forum_status'] != ITEM_LOCKED;

		return array_keys(array_filter([
			'list' => $has('f_list'),
			'read' => $reads,
			'attachments' => $reads && $has('f_download') && $this->acl_get('u_download'),
			'post' => $holds_posts && $has('f_post') && ($unlocked || $has('m_edit')),
			'reply' => $holds_posts && $has('f_reply') && ($unlocked || $has('m_lock')),
			'edit' => $reads && ($has('m_edit') || ($has('f_edit') && $unlocked)),
			'delete' => $reads && $has('f_softdelete', 'f_delete', 'm_softdelete', 'm_delete') && ($unlocked || $has('m_edit')),
			'report' => $reads && $has('f_list') && $has('f_report'),
			'approve' => $reads && $has('m_approve'),
			'hide' => $reads && $has('m_softdelete'),
			'lock' => $reads && $has('m_lock'),
			'pin' => $reads && $has('m_') && $has('f_sticky'),
			'move' => $reads && $has('m_move'),
			'retitle' => $reads && $has('m_edit'),
		]));
	}
}
