<?php

namespace rpgcommunity\bridge\board;

use rpgcommunity\bridge\protocol\refusal;

/** Converts between members' text and the forms in which phpBB stores it. */
class text
{
	const MAX_STORED_SUBJECT = 255;

	/** Names and subjects are stored as HTML. */
	public static function plain(string $stored): string
	{
		return html_entity_decode($stored, ENT_QUOTES, 'UTF-8');
	}

	/** What phpBB's forms do to a field. */
	public static function as_typed(string $plain): string
	{
		(new \phpbb\request\type_cast_helper())->set_var($escaped, $plain, 'string', true);
		return $escaped;
	}

	/**
	 * A subject as it is stored, cut to fit. phpBB would cut it too, but that decodes its emoji, which the database
	 * then refuses.
	 */
	public static function subject(string $plain, int $max_characters): string
	{
		$stored = '';
		foreach (array_slice(utf8_str_split(self::plain(self::as_typed($plain))), 0, $max_characters) as $character)
		{
			$longer = $stored . utf8_encode_ucr(utf8_htmlspecialchars($character));
			if (utf8_strlen($longer) > self::MAX_STORED_SUBJECT)
			{
				break;
			}
			$stored = $longer;
		}
		return $stored;
	}

	public static function reply_subject(string $stored, int $max_characters): string
	{
		return self::subject('Re: ' . preg_replace('/^Re: /', '', self::plain($stored)), $max_characters);
	}

	/** The BBCode that the website's edit form would show. */
	public static function source(string $stored, string $uid): string
	{
		return self::plain(generate_text_for_edit($stored, $uid, 0)['text']);
	}

	/** A post's or a message's text for the protocol. Those from before phpBB 3.2 are parsed again. */
	public static function export(string $stored, array $row): array
	{
		if (!preg_match('#^<[rt][ >]#', $stored))
		{
			$stored = generate_text_for_edit($stored, $row['bbcode_uid'], 0)['text'];
			generate_text_for_storage($stored, $uid, $bitfield, $flags, $row['enable_bbcode'], $row['enable_magic_url'], $row['enable_smilies'], true, true, true, true, 'reparse');
		}
		return ['format' => 'textformatter', 'content' => $stored];
	}

	/**
	 * Parses a member's text as the website's forms do.
	 *
	 * @param array $allowed `bbcode`, `smilies`, `urls`, `img` and `flash`
	 * @return array the fields that `submit_post` and `submit_pm` take
	 */
	public static function parse(board $board, string $plain, array $allowed): array
	{
		$board->load('message_parser', 'parse_message');
		$parser = new \parse_message(self::as_typed($plain));
		$checksum = md5($parser->message);
		$links = (bool) $board->config['allow_post_links'];
		$parser->parse($allowed['bbcode'], $links && $allowed['urls'], $allowed['smilies'], $allowed['img'], $allowed['flash'], true, $links);

		$complaints = str_replace('<br />', ' ', implode(' ', $parser->warn_msg));
		refusal::unless(!$parser->warn_msg, 'text', ['message' => self::plain(strip_tags($complaints))]);
		return [
			'message' => $parser->message,
			'message_md5' => $checksum,
			'bbcode_bitfield' => $parser->bbcode_bitfield,
			'bbcode_uid' => $parser->bbcode_uid,
			'enable_bbcode' => $allowed['bbcode'],
			'enable_smilies' => $allowed['smilies'],
			'enable_urls' => $allowed['urls'],
		];
	}
}
