<?php

namespace rpgcommunity\bridge\protocol;

use rpgcommunity\bridge\board\board;
use rpgcommunity\bridge\board\member;
use rpgcommunity\bridge\read;
use rpgcommunity\bridge\write;

/** Checks a request's signature, runs its action and signs the answer. */
class server
{
	const VERSION = 1;
	const MAX_CLOCK_SKEW = 300;
	const MAX_REQUEST_BYTES = 1048576;

	const ACTIONS = [
		'site' => [read\site::class, 'describe'],
		'boards' => [read\site::class, 'boards'],
		'changes' => [read\changes::class, 'take'],
		'checksums' => [read\checksums::class, 'blocks'],
		'accounts' => [read\accounts::class, 'page'],
		'banned' => [read\accounts::class, 'banned'],
		'groups' => [read\accounts::class, 'groups'],
		'rights' => [read\rights::class, 'classes'],
		'threads' => [read\topics::class, 'page'],
		'posts' => [read\posts::class, 'page'],
		'messages' => [read\messages::class, 'page'],
		'mailbox' => [read\messages::class, 'mailbox'],
		'readMarks' => [read\marks::class, 'of_members'],
		'signIn' => [write\sign_in::class, 'check'],
		'createPost' => [write\posting::class, 'create'],
		'postSource' => [write\editing::class, 'source'],
		'editPost' => [write\editing::class, 'edit'],
		'deletePost' => [write\editing::class, 'delete'],
		'moderate' => [write\moderation::class, 'apply'],
		'report' => [write\reports::class, 'file'],
		'markRead' => [write\marks::class, 'mark'],
		'sendMessage' => [write\messaging::class, 'send'],
		'readMessages' => [write\mailbox::class, 'read'],
		'deleteMessages' => [write\mailbox::class, 'delete'],
		'findSend' => [write\sends::class, 'find'],
		'cancelSend' => [write\sends::class, 'cancel'],
	];

	/** @var board */
	private $board;

	public function __construct(board $board)
	{
		$this->board = $board;
	}

	public function serve(string $time, string $nonce, string $signature): void
	{
		$secret = (string) $this->board->config['rpg_bridge_secret'];
		$body = (string) file_get_contents('php://input', false, null, 0, self::MAX_REQUEST_BYTES);
		header('Content-Type: application/json');
		header('Cache-Control: no-store');
		if ($secret === '' || !hash_equals(signature::of($secret, 'request', $time, $nonce, $body), $signature))
		{
			http_response_code(401);
			echo '{"refused":"signature"}';
			return;
		}

		// phpBB reports errors by printing a page, and some of its notices print too.
		set_error_handler([self::class, 'throw_error']);
		ob_start();
		$answer = json_encode($this->answer((int) $time, $nonce, $body), JSON_UNESCAPED_UNICODE | JSON_UNESCAPED_SLASHES | JSON_INVALID_UTF8_SUBSTITUTE);
		ob_end_clean();
		header('X-Bridge-Signature: ' . signature::of($secret, 'answer', $nonce, $answer));
		echo $answer;
	}

	public static function throw_error(int $level, string $message): bool
	{
		if ($level & (E_USER_ERROR | E_USER_WARNING | E_USER_NOTICE))
		{
			throw new \ErrorException($message, 0, $level);
		}
		return true;
	}

	private function answer(int $time, string $nonce, string $body): array
	{
		try
		{
			refusal::unless(abs(time() - $time) <= self::MAX_CLOCK_SKEW, 'clock', ['now' => time()]);
			refusal::unless($this->board->insert_unique('rpg_nonces', ['nonce' => hash('sha256', $nonce), 'used_time' => time()]), 'replay');
			$request = json_decode($body, true);
			$action = self::ACTIONS[$request['action'] ?? ''] ?? null;
			refusal::unless($action && ($request['protocol'] ?? null) === self::VERSION, 'protocol', ['protocol' => self::VERSION]);

			$this->note_contact();
			if ($request['action'] !== 'changes')
			{
				member::assume($this->board, $this->board->row('SELECT * FROM ' . USERS_TABLE . ' WHERE user_id = ' . ANONYMOUS), '');
			}
			return ['result' => (object) (new $action[0]($this->board))->{$action[1]}($request)];
		}
		catch (refusal $refusal)
		{
			return $refusal->answer;
		}
		catch (\Throwable $error)
		{
			$this->board->db->sql_transaction('rollback');
			return ['refused' => 'failed', 'message' => strip_tags($error->getMessage())];
		}
	}

	/** Once a minute, which is also often enough to delete what has expired. */
	private function note_contact(): void
	{
		if ($this->board->config['rpg_bridge_contact'] > time() - 60)
		{
			return;
		}
		$this->board->config->set('rpg_bridge_contact', time(), false);
		$this->board->db->sql_query('DELETE FROM ' . $this->board->table('rpg_nonces') . ' WHERE used_time < ' . (time() - 2 * self::MAX_CLOCK_SKEW));
		(new write\sends($this->board))->prune();
	}
}
